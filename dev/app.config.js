module.exports = {
  name: 'Blåhake (development)',
  slug: 'blahake-dev',
  scheme: 'blahake',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.API_URL ?? `http://127.0.0.1:${process.env.PORT ?? 3000}` },
};
