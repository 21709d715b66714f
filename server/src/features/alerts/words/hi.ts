import type { Words } from './en';

export const hi: Words = {
  locale: 'hi',
  headlines: {
    waiting: ({ visitor, location }) => `${visitor} आपसे मिलने ${location} आए हैं`,
    escalated: ({ visitor, location, host }) =>
      `${visitor} ${location} पर ${host} की प्रतीक्षा में हैं`,
    arrived: ({ visitor, location }) => `${visitor} ${location} पहुँच गए हैं`,
    group_arrived: ({ guests, arrived, location }) =>
      `${guests} में से ${arrived} मेहमान ${location} पहुँचे`,
    cancelled: ({ visitor, location }) =>
      `${visitor} अब ${location} पर प्रतीक्षा में नहीं हैं`,
    held: ({ location }) => `${location} पर एक विज़िट की सुरक्षा समीक्षा ज़रूरी है`,
    held_at_desk: ({ location }) =>
      `${location} की डेस्क पर आए एक आगंतुक की सुरक्षा समीक्षा ज़रूरी है`,
    overdue: ({ visitor, location }) => `क्या ${visitor} ${location} से जा चुके हैं?`,
    group_overdue: ({ overdue, location }) =>
      `क्या आपके समूह के ${overdue} मेहमान ${location} से जा चुके हैं?`,
    roll_call: ({ location }) => `${location} में हाज़िरी`,
  },
  advice: {
    escalated: 'कृपया मेज़बान की ओर से फ़ैसला लें।',
    held: 'एडमिनिस्ट्रेटर की मंज़ूरी के बिना कोई इस आगंतुक को अंदर नहीं ले सकता।',
    held_at_desk:
      'वे अभी वहाँ प्रतीक्षा में हैं। एडमिनिस्ट्रेटर की मंज़ूरी के बिना कोई उन्हें अंदर नहीं ले सकता।',
    overdue:
      'उनका चेक-आउट नहीं हुआ, इसलिए वे अब भी आपात स्थिति में खोजे जाने वालों की सूची में हैं।',
    group_overdue:
      'उनका चेक-आउट नहीं हुआ, इसलिए वे अब भी आपात स्थिति में खोजे जाने वालों की सूची में हैं। एक ही जवाब से सबका चेक-आउट हो जाएगा।',
    roll_call: 'आपके मेहमान सूची में हैं। सुरक्षित जगह पहुँचकर बताएँ कि वे कहाँ हैं।',
  },
  facts: {
    note: 'डेस्क का संदेश',
    visitor: 'आगंतुक',
    latest: 'सबसे हाल में आए',
    company: 'कंपनी',
    purpose: 'उद्देश्य',
    host: 'मेज़बान',
    arrived: 'आगमन',
  },
  choices: {
    accept: 'स्वीकार करें',
    reject: 'अस्वीकार करें',
    left: 'वे जा चुके हैं',
    all_left: 'सब जा चुके हैं',
  },
  openApp: 'Anteroom में खोलें',
  linkNote: 'ये लिंक दो घंटे तक बिना साइन-इन के काम करते हैं, इसलिए यह ई-मेल आगे न भेजें।',
  page: {
    reason: 'कारण, डेस्क के लिए (वैकल्पिक)',
    badReason: limit => `अधिकतम ${limit} अक्षरों का सादा पाठ लिखें।`,
    leftAt: 'वे कब गए, अगर पता हो',
    badTime: 'उनके आगमन और अभी के बीच का समय चुनें।',
    mayHaveLeft:
      'वे एक घंटे से भी पहले आए थे और शायद जा चुके हों। स्वीकार करने पर वे परिसर में दर्ज होंगे।',
    instead: choice => `इसके बजाय ${choice}`,
    done: {
      accept: visitor => [
        'स्वीकृत',
        `${visitor} का चेक-इन हो गया और डेस्क को बता दिया गया है।`,
      ],
      reject: visitor => [
        'अस्वीकृत',
        `डेस्क को बता दिया गया है कि ${visitor} को अंदर न आने दें।`,
      ],
      left: visitor => [
        'चेक-आउट हुआ',
        `धन्यवाद। ${visitor} अब परिसर की सूची में नहीं हैं।`,
      ],
    },
    allLeft: ['चेक-आउट हुआ', 'धन्यवाद। ये मेहमान अब परिसर की सूची में नहीं हैं।'],
    handled: [
      'इस पर फ़ैसला हो चुका है',
      'इस विज़िट का जवाब दिया जा चुका है या यह रद्द हो गई है। अब कुछ करना बाकी नहीं है।',
    ],
    gone: [
      'यह लिंक अब काम नहीं करता',
      'इसकी अवधि समाप्त हो गई है, या इस विज़िट का जवाब अब आपको नहीं देना है। Anteroom खोलें या डेस्क से पूछें।',
    ],
  },
};
