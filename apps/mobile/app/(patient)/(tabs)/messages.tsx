export { MessagesScreen as default } from '../../../src/features/messages/messages-screen';
