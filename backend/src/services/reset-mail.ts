import { RESET_CODE_MINUTES } from '@paperpeti/contract';

const WORDINGS = {
  en: (code: string) => ({
    subject: 'Reset your Paperpeti password',
    paragraphs: [
      `Your code is ${code}`,
      `Enter it in Paperpeti within ${RESET_CODE_MINUTES} minutes to choose a new password.`,
      'You will then need to link your drive again. Your backup stays on the drive as it is.',
      'If you did not ask for this code, ignore this email and do not share it with anyone.',
    ],
  }),
  hi: (code: string) => ({
    subject: 'Paperpeti का नया पासवर्ड बनाएँ',
    paragraphs: [
      `आपका कोड है: ${code}`,
      `नया पासवर्ड चुनने के लिए इसे ${RESET_CODE_MINUTES} मिनट के अंदर Paperpeti में डालें।`,
      'इसके बाद आपको अपनी ड्राइव फिर से जोड़नी होगी। आपका बैकअप ड्राइव पर जैसा है वैसा ही रहेगा।',
      'अगर यह कोड आपने नहीं माँगा था, तो इस ईमेल को अनदेखा करें और कोड किसी को न बताएँ।',
    ],
  }),
  bn: (code: string) => ({
    subject: 'Paperpeti-র নতুন পাসওয়ার্ড তৈরি করুন',
    paragraphs: [
      `আপনার কোড: ${code}`,
      `নতুন পাসওয়ার্ড বেছে নিতে ${RESET_CODE_MINUTES} মিনিটের মধ্যে এটি Paperpeti-তে লিখুন।`,
      'এরপর আপনার ড্রাইভ আবার যুক্ত করতে হবে। আপনার ব্যাকআপ ড্রাইভে যেমন আছে তেমনই থাকবে।',
      'আপনি এই কোড না চেয়ে থাকলে ইমেলটি উপেক্ষা করুন, আর কোডটি কাউকে দেবেন না।',
    ],
  }),
  mr: (code: string) => ({
    subject: 'Paperpeti चा नवीन पासवर्ड तयार करा',
    paragraphs: [
      `तुमचा कोड: ${code}`,
      `नवीन पासवर्ड निवडण्यासाठी तो ${RESET_CODE_MINUTES} मिनिटांच्या आत Paperpeti मध्ये टाका.`,
      'त्यानंतर तुमचा ड्राइव्ह पुन्हा जोडावा लागेल. तुमचा बॅकअप ड्राइव्हवर आहे तसाच राहील.',
      'हा कोड तुम्ही मागितला नसेल, तर या ईमेलकडे दुर्लक्ष करा आणि कोड कोणालाही सांगू नका.',
    ],
  }),
  te: (code: string) => ({
    subject: 'మీ Paperpeti పాస్‌వర్డ్‌ను రీసెట్ చేయండి',
    paragraphs: [
      `మీ కోడ్: ${code}`,
      `కొత్త పాస్‌వర్డ్ ఎంచుకోవడానికి ${RESET_CODE_MINUTES} నిమిషాల్లోపు దీన్ని Paperpetiలో టైప్ చేయండి.`,
      'ఆ తర్వాత మీ డ్రైవ్‌ను మళ్లీ లింక్ చేయాలి. మీ బ్యాకప్ డ్రైవ్‌లో ఉన్నది ఉన్నట్లే ఉంటుంది.',
      'ఈ కోడ్‌ను మీరు అడగకపోతే, ఈ ఈమెయిల్‌ను పట్టించుకోవద్దు, కోడ్‌ను ఎవరికీ చెప్పవద్దు.',
    ],
  }),
  ta: (code: string) => ({
    subject: 'உங்கள் Paperpeti பாஸ்வேர்டை மாற்றுங்கள்',
    paragraphs: [
      `உங்கள் குறியீடு: ${code}`,
      `புதிய பாஸ்வேர்டைத் தேர்ந்தெடுக்க, ${RESET_CODE_MINUTES} நிமிடங்களுக்குள் இதை Paperpeti-இல் உள்ளிடுங்கள்.`,
      'அதன் பிறகு உங்கள் டிரைவை மீண்டும் இணைக்க வேண்டும். உங்கள் பேக்கப் டிரைவில் அப்படியே இருக்கும்.',
      'இந்தக் குறியீட்டை நீங்கள் கேட்கவில்லை என்றால், இந்த ஈமெயிலைப் புறக்கணியுங்கள். குறியீட்டை யாரிடமும் சொல்லாதீர்கள்.',
    ],
  }),
};

export type MailLanguage = keyof typeof WORDINGS;

export const MAIL_LANGUAGES = Object.keys(WORDINGS) as MailLanguage[];

export function resetMail(code: string, language: MailLanguage) {
  const { subject, paragraphs } = WORDINGS[language](code);
  return { subject, text: paragraphs.join('\n\n') };
}
