/** In a tab of its own, where expo-linking would leave the app. */
export const openUrl = async (url: string): Promise<unknown> => window.open(url, '_blank', 'noopener,noreferrer');
