import { Dimensions } from 'react-native';

/** Makes `useWindowDimensions` report the preview's phone-wide body, and `fontScale`, which a browser fixes at 1. */
export function emulatePhoneWindow(fontScale = 1): void {
  const overrideMetrics = () =>
    Object.assign(Dimensions.get('window'), { width: document.body.clientWidth, fontScale });
  overrideMetrics();
  Dimensions.addEventListener('change', overrideMetrics);
}
