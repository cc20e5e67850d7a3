import { startApiServer } from '../../test/support/apiServer';

/** Starts one API with an empty database for the whole run. The workers read its address from `TEST_API_URL`. */
export default async function setUpApi(): Promise<() => Promise<void>> {
  const apiServer = await startApiServer();
  process.env.TEST_API_URL = apiServer.url;
  return apiServer.stop;
}
