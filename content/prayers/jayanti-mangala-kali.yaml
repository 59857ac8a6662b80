category: mantra
deity: kali
language: sa
title:
  hi: जयन्ती मङ्गला काली
  roman: Jayanti Mangala Kali
  en: Jayanti Mangala Kali
alternativeTitles:
  - Kali Mantra
  - Om Jayanti Mangla Kali
  - काली मंत्र
  - जयंती मंगला काली
author:
  hi: अर्गला स्तोत्र
  en: Argala Stotram
occasion:
  hi: नवरात्रि और काली पूजा में तथा दुर्गा सप्तशती के पाठ से पहले इसे पढ़ा जाता है।
  en: Recited during Navratri and Kali Puja, and before reading the Durga Saptashati.
verses:
  - hi: |
      जयन्ती मङ्गला काली
      भद्रकाली कपालिनी।
      दुर्गा क्षमा शिवा धात्री
      स्वाहा स्वधा नमोऽस्तु ते॥
    roman: |
      Jayanti Mangala Kali
      Bhadrakali Kapalini
      Durga Kshama Shiva Dhatri
      Svaha Svadha namostu te
    en: >-
      You are Jayanti the victorious, Mangala the auspicious, Kali, Bhadrakali and Kapalini, bearer
      of the skull. You are Durga, Kshama the forgiving, Shiva the gracious and Dhatri the
      sustainer. You are Svaha and Svadha, the offerings to the gods and the ancestors. I bow to
      you.
