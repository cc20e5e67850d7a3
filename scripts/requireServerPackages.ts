import { existsSync } from 'node:fs';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Install them with: npm ci --prefix server");
  process.exit(1);
}
