/** Returns the latest code that the API's development entry has sent to `email`. */
export async function fetchSignInCode(apiUrl: string, email: string): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/emails?recipient=${encodeURIComponent(email)}`);
  const [latestEmail] = (await response.json()) as { text: string }[];
  const code = latestEmail?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No sign-in code was sent to ${email}.`);
  return code;
}
