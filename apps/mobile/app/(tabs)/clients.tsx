export { ClientsScreen as default } from '../../src/features/clients/ClientsScreen';
