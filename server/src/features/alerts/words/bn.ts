import type { Words } from './en';

export const bn: Words = {
  locale: 'bn',
  headlines: {
    waiting: ({ visitor, location }) =>
      `${visitor} আপনার সঙ্গে দেখা করতে ${location}-এ এসেছেন`,
    escalated: ({ visitor, location, host }) =>
      `${visitor} ${location}-এ ${host}-এর অপেক্ষায় আছেন`,
    arrived: ({ visitor, location }) => `${visitor} ${location}-এ পৌঁছেছেন`,
    group_arrived: ({ guests, arrived, location }) =>
      `${guests} জনের মধ্যে ${arrived} জন ${location}-এ পৌঁছেছেন`,
    cancelled: ({ visitor, location }) =>
      `${visitor} আর ${location}-এ অপেক্ষা করছেন না`,
    held: ({ location }) =>
      `${location}-এ একটি ভিজিটের নিরাপত্তা পর্যালোচনা দরকার`,
    overdue: ({ visitor, location }) =>
      `${visitor} কি ${location} থেকে চলে গেছেন?`,
    roll_call: ({ location }) => `${location}-এ হাজিরা`,
  },
  advice: {
    escalated: 'অনুগ্রহ করে হোস্টের হয়ে সিদ্ধান্ত নিন।',
    held: 'প্রশাসক ছাড়পত্র না দেওয়া পর্যন্ত কেউ এই দর্শনার্থীকে ঢুকতে দিতে পারবেন না।',
    overdue:
      'তাঁর চেক-আউট হয়নি, তাই জরুরি অবস্থায় যাঁদের খোঁজা হবে সেই তালিকায় তিনি এখনও আছেন।',
    roll_call:
      'আপনার অতিথিরা তালিকায় আছেন। নিরাপদ জায়গায় পৌঁছে জানান তাঁরা কোথায়।',
  },
  facts: {
    note: 'ডেস্কের বার্তা',
    visitor: 'দর্শনার্থী',
    latest: 'সর্বশেষ এসেছেন',
    company: 'প্রতিষ্ঠান',
    purpose: 'উদ্দেশ্য',
    host: 'হোস্ট',
    arrived: 'আগমন',
  },
  choices: {
    accept: 'গ্রহণ করুন',
    reject: 'প্রত্যাখ্যান করুন',
    left: 'তিনি চলে গেছেন',
  },
  openApp: 'Anteroom-এ খুলুন',
  linkNote:
    'এই লিংকগুলো সাইন-ইন ছাড়াই দুই ঘণ্টা কাজ করে, তাই এই ই-মেইল অন্যকে পাঠাবেন না।',
  page: {
    reason: 'কারণ, ডেস্কের জন্য (ঐচ্ছিক)',
    badReason: limit => `সর্বোচ্চ ${limit} অক্ষরের সাধারণ লেখা দিন।`,
    leftAt: 'কখন গেছেন, জানা থাকলে',
    badTime: 'তাঁর আগমন ও এখনকার মাঝের একটি সময় বেছে নিন।',
    mayHaveLeft:
      'তিনি এক ঘণ্টারও আগে এসেছিলেন, হয়তো চলে গেছেন। গ্রহণ করলে তাঁকে ভবনে উপস্থিত দেখানো হবে।',
    instead: choice => `বরং ${choice}`,
    done: {
      accept: visitor => [
        'গৃহীত',
        `${visitor} চেক-ইন করেছেন, ডেস্ককে জানানো হয়েছে।`,
      ],
      reject: visitor => [
        'প্রত্যাখ্যাত',
        `${visitor}-কে ঢুকতে না দিতে ডেস্ককে জানানো হয়েছে।`,
      ],
      left: visitor => [
        'চেক-আউট হয়েছে',
        `ধন্যবাদ। ${visitor} আর উপস্থিতির তালিকায় নেই।`,
      ],
    },
    handled: [
      'ইতিমধ্যে সিদ্ধান্ত হয়েছে',
      'এই ভিজিটের উত্তর দেওয়া হয়েছে বা এটি বাতিল হয়েছে। আর কিছু করার নেই।',
    ],
    gone: [
      'এই লিংক আর কাজ করে না',
      'এর মেয়াদ শেষ, অথবা এই ভিজিটের উত্তর আর আপনাকে দিতে হবে না। Anteroom খুলুন বা ডেস্কে জিজ্ঞেস করুন।',
    ],
  },
};
