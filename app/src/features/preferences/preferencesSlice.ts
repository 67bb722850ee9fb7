import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { languageSchema, type Language } from '@stock-voice-alert/core/model';
import { z } from 'zod';
import { deviceLanguage } from '../../lib/deviceLanguage';
import type { RootState } from '../../store/store';
import { changeBroadcast, replaceSettings } from '../settings/settingsSlice';

/** The bed is never silent: a phone keeps only an audible app awake. */
export const BED_VOLUME_RANGE = { min: 0.05, max: 1 } as const;

/** What belongs to this device and is never synced. */
export const preferencesSchema = z.object({
  /** Left out, it follows the device. */
  language: languageSchema.optional(),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  /** Left out, it is the build's own. */
  serverAddress: z.string().optional(),
  pastWelcome: z.boolean().default(false),
  keepAwake: z.boolean().default(false),
  bedVolume: z.number().min(BED_VOLUME_RANGE.min).max(BED_VOLUME_RANGE.max).default(0.3),
  /** False until the user, their account or the first run has picked a voice. */
  voiceChosen: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    changePreferences: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => {
      Object.assign(preferences, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(changeBroadcast, replaceSettings), (preferences, action) => {
      if (!changeBroadcast.match(action) || action.payload.voiceId) preferences.voiceChosen = true;
    }),
});

export const { changePreferences } = preferencesSlice.actions;

export const selectPreferences = (state: RootState): Preferences => state.preferences;

export const selectLanguage = (state: RootState): Language =>
  state.preferences.language ?? deviceLanguage;
