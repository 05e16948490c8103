import { createLocalCloud } from '../../core/sync/localCloud.js';
import storage from './storage';

export default createLocalCloud(storage);
