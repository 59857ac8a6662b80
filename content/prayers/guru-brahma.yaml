category: mantra
deity: guru
language: sa
title:
  hi: गुरुर्ब्रह्मा गुरुर्विष्णुः
  roman: Gurur Brahma Gurur Vishnuh
  en: Guru Brahma
alternativeTitles:
  - Guru Mantra
  - Guru Vandana
  - Guru Brahma Guru Vishnu
  - गुरु मंत्र
  - गुरु वंदना
  - गुरु ब्रह्मा गुरु विष्णु
author:
  hi: गुरु गीता
  en: Guru Gita
occasion:
  hi: अध्ययन से पहले और गुरु पूर्णिमा पर गुरु को प्रणाम करते हुए इसे पढ़ा जाता है।
  en: Recited in honour of one's teacher, before study and on Guru Purnima.
verses:
  - hi: |
      गुरुर्ब्रह्मा गुरुर्विष्णुः
      गुरुर्देवो महेश्वरः।
      गुरुः साक्षात् परब्रह्म
      तस्मै श्रीगुरवे नमः॥
    roman: |
      Gurur Brahma gurur Vishnuh
      Gurur devo Maheshvarah
      Guruh sakshat Parabrahma
      Tasmai shri-gurave namah
    en: >-
      The guru is Brahma, the guru is Vishnu, the guru is Lord Maheshvara. The guru is the supreme
      Brahman itself. To that revered guru I bow.
