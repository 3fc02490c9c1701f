export { FailedChangesScreen as default } from '../../src/features/sync/FailedChangesScreen';
