category: mantra
deity: shani
language: sa
title:
  hi: शनि मंत्र
  roman: Shani Mantra
  en: Shani Mantra
alternativeTitles:
  - Nilanjana Samabhasam
  - Neelanjan Samabhasam
  - Shani Dev Mantra
  - नीलांजन समाभासं
  - शनिदेव मंत्र
author:
  hi: नवग्रह स्तोत्र
  en: Navagraha Stotram
occasion:
  hi: शनिदेव की कृपा के लिए शनिवार और शनि जयंती को इसका जप किया जाता है।
  en: Recited for the grace of Shani on Saturdays and Shani Jayanti.
verses:
  - hi: |
      नीलाञ्जनसमाभासं
      रविपुत्रं यमाग्रजम्।
      छायामार्तण्डसम्भूतं
      तं नमामि शनैश्चरम्॥
    roman: |
      Nilanjana-samabhasam
      Ravi-putram Yamagrajam
      Chhaya-Martanda-sambhutam
      Tam namami Shanaishcharam
    en: >-
      Lustrous as dark blue collyrium, he is the son of the Sun and the elder brother of Yama, born
      of Chhaya and Martanda. I bow to Shani, the slow-moving one.
