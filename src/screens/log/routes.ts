import {ENTRY_KINDS} from '../../models/entryKind';
import {MoodScreen} from '../mood/MoodScreen';
import {SymptomScreen} from '../symptoms/SymptomScreen';
import {EditEntryScreen} from './EditEntryScreen';
import {EntriesScreen} from './EntriesScreen';
import {JournalScreen} from './JournalScreen';
import {LogEntryScreen} from './LogEntryScreen';

export const logRoutes = {
  LogEntry: {
    screen: LogEntryScreen,
    linking: `log/:kind(${ENTRY_KINDS.join('|')})`,
  },
  EditEntry: {screen: EditEntryScreen},
  Entries: {screen: EntriesScreen, linking: 'entries'},
  Symptom: {screen: SymptomScreen, linking: 'symptoms'},
  Mood: {screen: MoodScreen, linking: 'mood'},
  Journal: {screen: JournalScreen, linking: 'journal'},
};
