category: stotram
deity: shiv
language: sa
title:
  hi: द्वादश ज्योतिर्लिङ्ग स्मरणम्
  roman: Dvadasha Jyotirlinga Smaranam
  en: Dvadasha Jyotirlinga Smaranam
alternativeTitles:
  [Saurashtre Somanatham, Dwadash Jyotirling Stotram, 12 Jyotirlinga, सौराष्ट्रे सोमनाथं, द्वादश ज्योतिर्लिंग स्तोत्र]
occasion:
  hi: बारह ज्योतिर्लिंगों के स्मरण के लिए प्रातः और सायं इसका पाठ किया जाता है।
  en: Recited morning and evening in remembrance of the twelve Jyotirlingas.
verses:
  - hi: |
      सौराष्ट्रे सोमनाथं च
      श्रीशैले मल्लिकार्जुनम्।
      उज्जयिन्यां महाकालम्
      ओङ्कारममलेश्वरम् ॥१॥
    roman: |
      Saurashtre Somanatham cha
      Shrishaile Mallikarjunam
      Ujjayinyam Mahakalam
      Omkaram-Amaleshvaram
    en: >-
      Somanatha in Saurashtra and Mallikarjuna on Shrishaila; Mahakala in Ujjain, and Omkara, who is
      Amaleshvara;
  - hi: |
      परल्यां वैद्यनाथं च
      डाकिन्यां भीमशङ्करम्।
      सेतुबन्धे तु रामेशं
      नागेशं दारुकावने ॥२॥
    roman: |
      Paralyam Vaidyanatham cha
      Dakinyam Bhimashankaram
      Setubandhe tu Ramesham
      Nagesham Darukavane
    en: >-
      Vaidyanatha in Parali and Bhimashankara in Dakini; Rameshvara at Setubandha and Nageshvara in
      the Daruka forest;
  - hi: |
      वाराणस्यां तु विश्वेशं
      त्र्यम्बकं गौतमीतटे।
      हिमालये तु केदारं
      घुश्मेशं च शिवालये ॥३॥
    roman: |
      Varanasyam tu Vishvesham
      Tryambakam Gautami-tate
      Himalaye tu Kedaram
      Ghushmesham cha Shivalaye
    en: >-
      Vishvanatha in Varanasi and Tryambaka on the bank of the Godavari; Kedara in the Himalaya and
      Ghushmeshvara at Shivalaya.
  - hi: |
      एतानि ज्योतिर्लिङ्गानि
      सायं प्रातः पठेन्नरः।
      सप्तजन्मकृतं पापं
      स्मरणेन विनश्यति ॥४॥
    roman: |
      Etani jyotirlingani
      Sayam pratah pathen-narah
      Sapta-janma-kritam papam
      Smaranena vinashyati
    en: >-
      One should recite the names of these Lingas of light evening and morning. By remembering them,
      the sins of seven births are destroyed.
