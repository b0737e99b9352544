const USES = {
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

// All of it is sent only inside a request that the person files, and the body that receives it keeps it.
const FILED = [
  'Name',
  'PhoneNumber',
  'EmailAddress',
  'PurchaseHistory',
  'Health',
  'PhotosorVideos',
  'OtherUserContent',
];

/** Apple's privacy manifest: the system calls that need a reason, which React Native and Expo make, and the data collected. */
const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(USES).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: FILED.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

module.exports = (config) => ({ ...config, ios: { ...config.ios, privacyManifests } });
