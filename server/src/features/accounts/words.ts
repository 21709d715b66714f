import type { Language } from '@anteroom/contract';

const en = {
  signUp: {
    subject: 'Your Anteroom code',
    text: 'Enter this code to create your account.',
    button: 'Create account',
  },
  reset: {
    subject: 'Reset your Anteroom password',
    text: 'Enter this code to choose a new password.',
    button: 'Choose a new password',
  },
  hasAccount: {
    subject: 'You already have an Anteroom account',
    text: 'Someone asked to create an account with this address, which has one already. If that was you, sign in or reset your password.',
    button: 'Sign in',
  },
  notJoined: {
    subject: "You haven't joined Anteroom yet",
    text: 'Someone asked to reset the password of this address, which has none yet. Use the code in your invitation e-mail. If it has expired or never came, ask your administrator to send one.',
    button: 'Enter an invitation code',
  },
  invitation: (organisation: string, name: string) => ({
    subject: `Join ${organisation} on Anteroom`,
    text: `Hello ${name},\n${organisation} uses Anteroom to welcome visitors. Choose a password to join.`,
    button: 'Accept invitation',
  }),
  briefCode:
    "The code is good for 15 minutes. If you didn't ask for it, you can ignore this e-mail.",
  invitationCode: (server: string) =>
    `The code is good for 7 days. In the phone app, choose the server ${server}, then "I have an invitation code".`,
};

export const accountWords: Record<Language, typeof en> = {
  en,
  es: {
    signUp: {
      subject: 'Tu código de Anteroom',
      text: 'Escribe este código para crear tu cuenta.',
      button: 'Crear cuenta',
    },
    reset: {
      subject: 'Restablece tu contraseña de Anteroom',
      text: 'Escribe este código para elegir una contraseña nueva.',
      button: 'Elegir contraseña nueva',
    },
    hasAccount: {
      subject: 'Ya tienes una cuenta de Anteroom',
      text: 'Alguien pidió crear una cuenta con esta dirección, que ya tiene una. Si fuiste tú, inicia sesión o restablece tu contraseña.',
      button: 'Iniciar sesión',
    },
    notJoined: {
      subject: 'Aún no te has unido a Anteroom',
      text: 'Alguien pidió restablecer la contraseña de esta dirección, que aún no tiene ninguna. Usa el código de tu correo de invitación. Si caducó o no llegó, pide a tu administrador que te envíe uno.',
      button: 'Escribir un código de invitación',
    },
    invitation: (organisation, name) => ({
      subject: `Únete a ${organisation} en Anteroom`,
      text: `Hola, ${name}:\n${organisation} usa Anteroom para recibir a sus visitas. Elige una contraseña para unirte.`,
      button: 'Aceptar invitación',
    }),
    briefCode:
      'El código vale 15 minutos. Si no lo pediste, puedes ignorar este correo.',
    invitationCode: server =>
      `El código vale 7 días. En la app del teléfono, elige el servidor ${server} y luego «Tengo un código de invitación».`,
  },
  hi: {
    signUp: {
      subject: 'आपका Anteroom कोड',
      text: 'अपना खाता बनाने के लिए यह कोड डालें।',
      button: 'खाता बनाएँ',
    },
    reset: {
      subject: 'अपना Anteroom पासवर्ड रीसेट करें',
      text: 'नया पासवर्ड चुनने के लिए यह कोड डालें।',
      button: 'नया पासवर्ड चुनें',
    },
    hasAccount: {
      subject: 'आपका Anteroom खाता पहले से है',
      text: 'किसी ने इस पते से खाता बनाना चाहा, पर इसका खाता पहले से है। अगर वह आप थे, तो साइन इन करें या पासवर्ड रीसेट करें।',
      button: 'साइन इन करें',
    },
    notJoined: {
      subject: 'आप अभी Anteroom से नहीं जुड़े हैं',
      text: 'किसी ने इस पते का पासवर्ड रीसेट करना चाहा, पर इसका अभी कोई पासवर्ड नहीं है। अपने आमंत्रण ई-मेल का कोड डालें। अगर उसकी अवधि बीत गई है या वह मिला ही नहीं, तो अपने एडमिनिस्ट्रेटर से भेजने को कहें।',
      button: 'आमंत्रण कोड डालें',
    },
    invitation: (organisation, name) => ({
      subject: `Anteroom पर ${organisation} से जुड़ें`,
      text: `नमस्ते ${name},\n${organisation} में आगंतुकों का स्वागत Anteroom से होता है। जुड़ने के लिए एक पासवर्ड चुनें।`,
      button: 'आमंत्रण स्वीकार करें',
    }),
    briefCode:
      'यह कोड 15 मिनट तक मान्य है। अगर आपने इसे नहीं माँगा, तो इस ई-मेल को अनदेखा कर दें।',
    invitationCode: server =>
      `यह कोड 7 दिन तक मान्य है। फ़ोन ऐप में सर्वर ${server} चुनें, फिर "मेरे पास आमंत्रण कोड है"।`,
  },
  bn: {
    signUp: {
      subject: 'আপনার Anteroom কোড',
      text: 'অ্যাকাউন্ট তৈরি করতে এই কোডটি লিখুন।',
      button: 'অ্যাকাউন্ট তৈরি করুন',
    },
    reset: {
      subject: 'আপনার Anteroom পাসওয়ার্ড রিসেট করুন',
      text: 'নতুন পাসওয়ার্ড বেছে নিতে এই কোডটি লিখুন।',
      button: 'নতুন পাসওয়ার্ড বেছে নিন',
    },
    hasAccount: {
      subject: 'আপনার Anteroom অ্যাকাউন্ট আগে থেকেই আছে',
      text: 'কেউ এই ঠিকানায় অ্যাকাউন্ট খুলতে চেয়েছেন, কিন্তু এতে আগে থেকেই অ্যাকাউন্ট আছে। সেটি আপনি হলে সাইন ইন করুন বা পাসওয়ার্ড রিসেট করুন।',
      button: 'সাইন ইন করুন',
    },
    notJoined: {
      subject: 'আপনি এখনও Anteroom-এ যোগ দেননি',
      text: 'কেউ এই ঠিকানার পাসওয়ার্ড রিসেট করতে চেয়েছেন, কিন্তু এর এখনও কোনো পাসওয়ার্ড নেই। আপনার আমন্ত্রণ ই-মেইলের কোডটি ব্যবহার করুন। সেটির মেয়াদ শেষ হলে বা না পেলে প্রশাসককে পাঠাতে বলুন।',
      button: 'আমন্ত্রণ কোড লিখুন',
    },
    invitation: (organisation, name) => ({
      subject: `Anteroom-এ ${organisation}-এ যোগ দিন`,
      text: `প্রিয় ${name},\n${organisation} অতিথিদের স্বাগত জানাতে Anteroom ব্যবহার করে। যোগ দিতে একটি পাসওয়ার্ড বেছে নিন।`,
      button: 'আমন্ত্রণ গ্রহণ করুন',
    }),
    briefCode:
      'কোডটি 15 মিনিট বৈধ। আপনি এটি না চেয়ে থাকলে এই ই-মেইল উপেক্ষা করুন।',
    invitationCode: server =>
      `কোডটি 7 দিন বৈধ। ফোনের অ্যাপে সার্ভার ${server} বেছে নিন, তারপর "আমার কাছে আমন্ত্রণ কোড আছে"।`,
  },
};
