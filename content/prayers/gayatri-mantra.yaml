category: mantra
deity: gayatri
language: sa
title:
  hi: गायत्री मंत्र
  roman: Gayatri Mantra
  en: Gayatri Mantra
alternativeTitles:
  - Savitri Mantra
  - Om Bhur Bhuvah Svah
  - Om Bhur Bhuva Swaha
  - सावित्री मंत्र
  - ॐ भूर्भुवः स्वः
author:
  hi: ऋग्वेद
  en: Rigveda
occasion:
  hi: प्रातः, मध्याह्न और सायंकाल की संध्या में इसका जप किया जाता है।
  en: Recited at dawn, noon and dusk, the three times of daily Sandhya prayer.
verses:
  - hi: |
      ॐ भूर्भुवः स्वः
      तत्सवितुर्वरेण्यं
      भर्गो देवस्य धीमहि।
      धियो यो नः प्रचोदयात्॥
    roman: |
      Om bhur bhuvah svah
      Tat Savitur varenyam
      Bhargo devasya dhimahi
      Dhiyo yo nah prachodayat
    en: >-
      Om. Earth, sky and heaven. We meditate on the most excellent radiance of the divine Savitar,
      the Sun who gives life. May he inspire our thoughts.
