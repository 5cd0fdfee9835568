import { nativeHaptics } from './nativeModules';
import { haptics } from '../../../src/services/device/haptics';

it('triggers a light impact that respects the system settings', () => {
  haptics.triggerLightImpact();

  expect(nativeHaptics.trigger).toHaveBeenCalledWith('impactLight', {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});

it('warns instead of throwing if the native call fails', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  nativeHaptics.trigger.mockImplementationOnce(() => {
    throw new Error('No vibrator');
  });

  haptics.triggerLightImpact();

  expect(warn).toHaveBeenCalledTimes(1);
});
