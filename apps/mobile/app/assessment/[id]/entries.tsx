export { EntriesStep as default } from '@/components/entries/EntriesStep';
