category: mantra
deity: universal
language: sa
title:
  hi: शुभं करोति कल्याणम्
  roman: Shubham Karoti Kalyanam
  en: Shubham Karoti Kalyanam
alternativeTitles:
  - Deep Mantra
  - Diya Mantra
  - Lamp Lighting Prayer
  - दीप प्रज्वलन मंत्र
  - दीप मंत्र
  - शुभम करोति
occasion:
  hi: दीपक जलाते समय, विशेषकर संध्या को, इसे पढ़ा जाता है।
  en: Recited while lighting the lamp, especially at dusk.
verses:
  - hi: |
      शुभं करोति कल्याणम्
      आरोग्यं धनसम्पदा।
      शत्रुबुद्धिविनाशाय
      दीपज्योतिर्नमोऽस्तु ते॥
    roman: |
      Shubham karoti kalyanam
      Arogyam dhana-sampada
      Shatru-buddhi-vinashaya
      Dipa-jyotir namostu te
    en: >-
      The lamp brings blessing and well-being, health and abundance. O light of the lamp, I bow to
      you, that hostile thoughts may be destroyed.
