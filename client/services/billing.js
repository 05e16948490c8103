import { createLocalBilling } from '../../core/localBilling';
import storage from './storage';

export default createLocalBilling({ storage, clock: () => Date.now() });
