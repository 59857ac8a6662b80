category: mantra
deity: ganga
language: sa
title:
  hi: गङ्गे च यमुने चैव
  roman: Gange Cha Yamune Chaiva
  en: Gange Cha Yamune
alternativeTitles:
  - Snan Mantra
  - Bathing Prayer
  - स्नान मंत्र
  - गंगे च यमुने चैव
occasion:
  hi: स्नान करते समय या पूजा के कलश में पवित्र नदियों का आवाहन करते हुए इसे पढ़ा जाता है।
  en: Recited while bathing, or to invite the sacred rivers into the water used for worship.
verses:
  - hi: |
      गङ्गे च यमुने चैव
      गोदावरि सरस्वति।
      नर्मदे सिन्धु कावेरि
      जलेऽस्मिन् सन्निधिं कुरु॥
    roman: |
      Gange cha Yamune chaiva
      Godavari Sarasvati
      Narmade Sindhu Kaveri
      Jalesmin sannidhim kuru
    en: >-
      O Ganga and Yamuna, Godavari and Saraswati, Narmada, Sindhu and Kaveri, be present in this
      water.
