import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet } from '../types';
import { toFileUri } from './fileUris';

/** These activities require photo library or contacts access, which the app never requests. */
const IOS_EXCLUDED_ACTIVITY_TYPES = [
  'com.apple.UIKit.activity.SaveToCameraRoll',
  'com.apple.UIKit.activity.AssignToContact',
];

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    const { success } = await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
      ...(Platform.OS === 'ios' && {
        excludedActivityTypes: IOS_EXCLUDED_ACTIVITY_TYPES,
      }),
    });
    // Android also reports no success if the chosen target sets no activity result.
    return success ? 'completed' : 'cancelled';
  },
};
