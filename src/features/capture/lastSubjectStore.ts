import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Subject } from '@/services/scans/subjects';

interface LastSubject {
  subject: Subject;
}

export const useLastSubjectStore = create<LastSubject>()(
  persist((): LastSubject => ({ subject: 'maths' }), {
    name: 'leklek.lastSubject',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
