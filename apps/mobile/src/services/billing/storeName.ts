import type { VerifyReceiptRequest } from '@genba/api-types';
import { Platform } from 'react-native';

/** The store that sells subscriptions on this device. */
export const STORE_NAME: VerifyReceiptRequest['store'] = Platform.OS === 'android' ? 'google' : 'apple';
