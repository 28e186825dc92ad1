import { createTabLayout } from '../../../companion/navigation/app-stack';

export default createTabLayout('settings');
