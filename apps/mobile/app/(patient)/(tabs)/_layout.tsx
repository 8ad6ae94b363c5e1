export { TabLayout as default } from '../../../src/navigation/tab-layout';
