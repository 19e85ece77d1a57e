import { databaseSettings, parseSettings } from '../src/config.js';
import { createDataSource } from '../src/database/data-source.js';

export default createDataSource(parseSettings(databaseSettings, process.env).DATABASE_URL);
