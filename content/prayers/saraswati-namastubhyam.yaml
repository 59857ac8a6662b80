category: mantra
deity: saraswati
language: sa
title:
  hi: सरस्वति नमस्तुभ्यम्
  roman: Saraswati Namastubhyam
  en: Saraswati Namastubhyam
alternativeTitles:
  - Saraswati Mantra
  - Vidyarambha Mantra
  - Study Prayer
  - सरस्वती मंत्र
  - सरस्वती नमस्तुभ्यं
  - विद्यारंभ मंत्र
occasion:
  hi: पढ़ाई शुरू करने से पहले और बच्चे के विद्यारंभ संस्कार में इसे पढ़ा जाता है।
  en: Recited before beginning to study, and at a child's first lesson.
verses:
  - hi: |
      सरस्वति नमस्तुभ्यं
      वरदे कामरूपिणि।
      विद्यारम्भं करिष्यामि
      सिद्धिर्भवतु मे सदा॥
    roman: |
      Sarasvati namas tubhyam
      Varade kama-rupini
      Vidyarambham karishyami
      Siddhir bhavatu me sada
    en: >-
      O Saraswati, I bow to you, giver of boons, who take any form at will. I am about to begin my
      studies. May success always be mine.
