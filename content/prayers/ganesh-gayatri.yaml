category: mantra
deity: ganesh
language: sa
title:
  hi: गणेश गायत्री मंत्र
  roman: Ganesh Gayatri Mantra
  en: Ganesh Gayatri
alternativeTitles:
  - Om Ekadantaya Vidmahe
  - Ganpati Gayatri
  - ॐ एकदन्ताय विद्महे
  - गणपति गायत्री
author:
  hi: गणपति अथर्वशीर्ष
  en: Ganapati Atharvashirsha
occasion:
  hi: सद्बुद्धि के लिए, विशेषकर बुधवार और चतुर्थी को, इसका जप किया जाता है।
  en: Recited for clear understanding, especially on Wednesdays and Chaturthi.
verses:
  - hi: |
      ॐ एकदन्ताय विद्महे
      वक्रतुण्डाय धीमहि।
      तन्नो दन्ती प्रचोदयात्॥
    roman: |
      Om Ekadantaya vidmahe
      Vakratundaya dhimahi
      Tan no Danti prachodayat
    en: >-
      Om. We seek to know the Lord of the single tusk. We meditate on him of the curved trunk. May
      that tusked one inspire us.
