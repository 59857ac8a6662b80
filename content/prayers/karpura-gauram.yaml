category: mantra
deity: shiv
language: sa
title:
  hi: कर्पूरगौरं करुणावतारम्
  roman: Karpura Gauram Karunavataram
  en: Karpura Gauram
alternativeTitles:
  - Karpur Gauram Karunavtaram
  - Kapoor Aarti Mantra
  - कर्पूर गौरम
  - कपूर आरती मंत्र
occasion:
  hi: आरती के अंत में कपूर की ज्योति अर्पित करते हुए इसे पढ़ा जाता है।
  en: Recited at the close of the aarti, as the camphor flame is offered.
verses:
  - hi: |
      कर्पूरगौरं करुणावतारं
      संसारसारं भुजगेन्द्रहारम्।
      सदा वसन्तं हृदयारविन्दे
      भवं भवानीसहितं नमामि॥
    roman: |
      Karpura-gauram karunavataram
      Samsara-saram bhujagendra-haram
      Sada vasantam hridayaravinde
      Bhavam Bhavani-sahitam namami
    en: >-
      White as camphor, compassion incarnate, the essence of the world, garlanded with the king of
      serpents, he dwells for ever in the lotus of the heart. I bow to Shiva, together with Bhavani.
