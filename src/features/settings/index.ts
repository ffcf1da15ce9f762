export { LicensesScreen } from './licenses/LicensesScreen';
export { SettingsScreen } from './SettingsScreen';
export { SupportScreen } from './support/SupportScreen';
export { UsageConsentCard } from './UsageConsentCard';
