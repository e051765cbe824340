import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = { name: 'Genba English', slug: 'genba-english', extra: { apiUrl: process.env.API_URL } };

export default config;
