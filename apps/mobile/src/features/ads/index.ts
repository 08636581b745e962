export { AdBanner } from './ad-banner';
export { AdBreaks } from './ad-breaks';
export { AdRows } from './ad-rows';
export { countAction } from './ad-state';
