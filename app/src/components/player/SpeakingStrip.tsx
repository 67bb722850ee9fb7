export const SpeakingStrip = () => null;
