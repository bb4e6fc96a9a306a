import { DIAGNOSTIC_RETENTION_DAYS } from './diagnostics.ts';
import { MAX_DEVICES_PER_SUBSCRIPTION } from './purchase-api.ts';

interface LegalDocument {
  title: string;
  sections: { heading: string; text: string }[];
}

export const LEGAL_DOCUMENTS: Record<'terms' | 'privacy', LegalDocument> = {
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Your safety comes first',
        text: 'Radar, warnings and notifications can be late, incomplete or wrong, and a phone can lose its signal. Rotation, debris, storm tracks and road flood risk are estimates. A road with no mark can still be flooded: never drive into water. Follow National Weather Service warnings and local officials, keep a second way to receive warnings, and never use the app while driving.',
      },
      {
        heading: 'Subscriptions',
        text: 'Plus, Pro and Ultra are subscriptions billed to your App Store or Google Play account, at the price and period shown before you confirm. They renew automatically unless you cancel in your store account at least 24 hours before the period ends. You keep your plan until the end of the period you paid for.',
      },
      {
        heading: 'Changes and refunds',
        text: 'An upgrade starts at once. A lower plan starts at your next renewal. The store handles refunds under its own terms, and a refund ends the plan. Deleting the app or your account does not cancel a subscription.',
      },
      {
        heading: 'Your devices',
        text: `A subscription works on one email account and up to ${MAX_DEVICES_PER_SUBSCRIPTION} devices. Adding one more removes the device you have not used for longest. Restoring it while signed in to another account moves it there. A plan keeps working for 7 days without a connection.`,
      },
      {
        heading: 'What you share',
        text: 'Your titles and notes stay yours. When you share something, you allow us to store it and show it to anyone who has its link, until you delete it. Do not share anything unlawful, or that you have no right to share.',
      },
      {
        heading: 'AR on Android',
        text: 'The Android app includes ARCore, provided by Google. Using AR is subject to the current Google Terms of Service (policies.google.com/terms) and Google Privacy Policy (policies.google.com/privacy).',
      },
      {
        heading: 'Fair use',
        text: 'Do not resell access, get around a plan’s limits, or overload the service. We may limit requests that put it at risk for others.',
      },
      {
        heading: 'No warranty',
        text: 'The app is provided as is, and depends on public data that we do not control. As far as the law allows, we are not liable for loss that comes from relying on it. Nothing here limits your rights under consumer law. Your store’s standard license terms also apply.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'No ads, no tracking',
        text: 'The app has no ads, no advertising ID and no outside analytics. We do not sell data. Your places, shares and diagnostics are never linked to your account.',
      },
      {
        heading: 'Your account',
        text: 'You can use the app without signing in. If you sign in, we keep your email address, your plan, and when each of your devices last connected. The address is used only to send sign-in codes, through our mail provider.',
      },
      {
        heading: 'Purchases',
        text: 'Apple or Google takes the payment. We keep the subscription’s identifier, plan and dates, so that it can be renewed and restored. We never see your name or card.',
      },
      {
        heading: 'Location',
        text: 'Your position is used on your device to pick the nearest radar and show you on the map. A place reaches our server only when you ask for something about it, such as a sounding or warning notifications. Places you choose for notifications are kept under a random install ID, with your time zone and notification token. Notifications are delivered through Expo and Apple or Google. The map’s tile provider sees your network address and which tiles you load.',
      },
      {
        heading: 'Camera',
        text: 'The AR view uses the camera on your device. We do not record or receive its pictures. On Android, AR runs on Google Play Services for AR (ARCore), which sends Google usage data and an account or device identifier under the Google Privacy Policy.',
      },
      {
        heading: 'Your library and shares',
        text: 'Saved moments and notes stay on your device. What you share is kept on our server under the random install ID, and anyone with its link can see its title and the area in view, but not your position or places. Delete the moment, or the share in your Library, to remove it. Do that before you uninstall: afterwards the app can no longer prove that it is yours.',
      },
      {
        heading: 'Custom products',
        text: 'Your custom products stay on your device. To draw one, the app sends its formula to our server, which does not save it. When you share a view of one, anyone with the link can see its name, formula and colors.',
      },
      {
        heading: 'Diagnostics',
        text: `The app sends errors, screen names, its version and the kind of device to our own server under the random install ID. We delete them after ${DIAGNOSTIC_RETENTION_DAYS} days. Turn off Share diagnostics in Settings and nothing is sent.`,
      },
      {
        heading: 'Network addresses',
        text: 'We do not log your network address or what you view. To limit abuse, we count requests under a scrambled form of the address for about a day at most.',
      },
      {
        heading: 'Deleting your data',
        text: 'Delete account, in Settings, removes your email address and signs out all your devices at once. Places and shares are not part of your account: remove them in Settings and your Library.',
      },
    ],
  },
};
