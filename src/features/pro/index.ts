export { ProGate } from './components/ProGate';
export { RestoreButton } from './components/RestoreButton';
export { StoreOutcomeNotice } from './components/StoreOutcomeNotice';
export { UnlockSheet } from './components/UnlockSheet';
export { useEntitlementSync } from './hooks/useEntitlementSync';
export { useRequirePro } from './hooks/useRequirePro';
