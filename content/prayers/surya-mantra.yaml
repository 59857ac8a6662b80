category: mantra
deity: surya
language: sa
title:
  hi: सूर्य मंत्र
  roman: Surya Mantra
  en: Surya Mantra
alternativeTitles:
  - Japakusuma Sankasham
  - Japa Kusum Sankasham
  - Surya Pranam Mantra
  - जपाकुसुम संकाशं
  - सूर्य प्रणाम मंत्र
author:
  hi: नवग्रह स्तोत्र
  en: Navagraha Stotram
occasion:
  hi: उगते सूर्य को प्रणाम करते हुए, विशेषकर रविवार को, इसे पढ़ा जाता है।
  en: Recited while bowing to the rising sun, especially on Sundays.
verses:
  - hi: |
      जपाकुसुमसङ्काशं
      काश्यपेयं महाद्युतिम्।
      तमोऽरिं सर्वपापघ्नं
      प्रणतोऽस्मि दिवाकरम्॥
    roman: |
      Japa-kusuma-sankasham
      Kashyapeyam maha-dyutim
      Tamorim sarva-papa-ghnam
      Pranatosmi Divakaram
    en: >-
      Red as the hibiscus flower, he is the son of Kashyapa, great in splendour, the foe of darkness
      and the destroyer of all sin. I bow to the Sun, the maker of day.
