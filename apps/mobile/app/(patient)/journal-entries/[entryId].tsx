export { JournalEntryScreen as default } from '../../../src/features/journal/journal-entry-screen';
