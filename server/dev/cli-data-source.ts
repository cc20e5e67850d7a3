import { createDataSource } from '../src/database/data-source.js';
import { loadDevelopmentConfig } from './development-config.js';

/** Read by `npm run migration:generate`. */
export default createDataSource(loadDevelopmentConfig());
