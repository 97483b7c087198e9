import * as z from 'zod/v3';
import { create } from 'zustand';

import { languageSchema } from '@/domain/models/primitives';
import { deviceValues } from '@/services/storage/key-registry';

export const appearanceSchema = z.object({
  language: z.enum(['system', ...languageSchema.options]),
  colorScheme: z.enum(['system', 'light', 'dark']),
});
export type AppearanceChoices = z.infer<typeof appearanceSchema>;

interface AppearanceStore {
  isLoaded: boolean;
  choices: AppearanceChoices;
  loadChoices(): Promise<void>;
  /** Applies the change at once, and rejects when it cannot be stored. */
  updateChoices(changes: Partial<AppearanceChoices>): Promise<void>;
}

export const useAppearanceStore = create<AppearanceStore>((set, get) => ({
  isLoaded: false,
  choices: { language: 'system', colorScheme: 'system' },
  async loadChoices() {
    const storedChoices = await deviceValues.readValue('appearance', appearanceSchema);
    set({ isLoaded: true, choices: storedChoices ?? get().choices });
  },
  async updateChoices(changes) {
    const choices = { ...get().choices, ...changes };
    set({ choices });
    await deviceValues.writeValue('appearance', choices);
  },
}));
