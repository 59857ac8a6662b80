category: mantra
deity: hanuman
language: sa
title:
  hi: मनोजवं मारुततुल्यवेगम्
  roman: Manojavam Marutatulyavegam
  en: Manojavam Marutatulyavegam
alternativeTitles:
  - Hanuman Mantra
  - Manojavam Marut Tulya Vegam
  - हनुमान मंत्र
  - मनोजवं मारुत तुल्य वेगं
author:
  hi: राम रक्षा स्तोत्र
  en: Ram Raksha Stotram
occasion:
  hi: बल और बुद्धि के लिए, विशेषकर मंगलवार और शनिवार को, इसे पढ़ा जाता है।
  en: Recited for strength and wisdom, especially on Tuesdays and Saturdays.
verses:
  - hi: |
      मनोजवं मारुततुल्यवेगं
      जितेन्द्रियं बुद्धिमतां वरिष्ठम्।
      वातात्मजं वानरयूथमुख्यं
      श्रीरामदूतं शरणं प्रपद्ये॥
    roman: |
      Manojavam maruta-tulya-vegam
      Jitendriyam buddhimatam varishtham
      Vatatmajam vanara-yutha-mukhyam
      Shri-Rama-dutam sharanam prapadye
    en: >-
      Swift as thought and fast as the wind, master of his senses and foremost among the wise, he is
      the son of the Wind and chief of the vanara host. I take refuge in the messenger of Shri Rama.
