category: mantra
deity: krishna
language: sa
title:
  hi: हरे कृष्ण महामंत्र
  roman: Hare Krishna Mahamantra
  en: Hare Krishna Mahamantra
alternativeTitles:
  - Maha Mantra
  - Hare Rama Hare Krishna
  - महामंत्र
  - हरे राम हरे कृष्ण
occasion:
  hi: किसी भी समय माला पर इसका जप या सामूहिक कीर्तन किया जाता है।
  en: Repeated on prayer beads or sung together in kirtan, at any time.
verses:
  - hi: |
      हरे कृष्ण हरे कृष्ण
      कृष्ण कृष्ण हरे हरे।
      हरे राम हरे राम
      राम राम हरे हरे॥
    roman: |
      Hare Krishna Hare Krishna
      Krishna Krishna Hare Hare
      Hare Rama Hare Rama
      Rama Rama Hare Hare
    en: >-
      O Hari, O Krishna, O Rama! The mantra calls on the Lord by these three names: he who takes
      away sorrow, he who draws all to himself, and he who is the source of joy. Many devotees also
      hear in Hare a call to Radha.
