export { PaywallScreen as default } from '../features/subscription';
