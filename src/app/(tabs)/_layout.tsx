export { TabsLayout as default } from '../../companion/navigation/tabs-layout';
