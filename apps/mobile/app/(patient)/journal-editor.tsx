export { JournalEditorScreen as default } from '../../src/features/journal/journal-editor-screen';
