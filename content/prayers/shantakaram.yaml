category: mantra
deity: vishnu
language: sa
title:
  hi: शान्ताकारं भुजगशयनम्
  roman: Shantakaram Bhujagashayanam
  en: Shantakaram Bhujagashayanam
alternativeTitles:
  - Vishnu Stuti
  - Vishnu Dhyana Mantra
  - विष्णु स्तुति
  - शांताकारं भुजगशयनं
occasion:
  hi: भगवान विष्णु के ध्यान के लिए, विशेषकर गुरुवार और एकादशी को, इसे पढ़ा जाता है।
  en: Recited as a meditation on Vishnu, especially on Thursdays and Ekadashi.
verses:
  - hi: |
      शान्ताकारं भुजगशयनं पद्मनाभं सुरेशं
      विश्वाधारं गगनसदृशं मेघवर्णं शुभाङ्गम्।
      लक्ष्मीकान्तं कमलनयनं योगिभिर्ध्यानगम्यं
      वन्दे विष्णुं भवभयहरं सर्वलोकैकनाथम्॥
    roman: |
      Shantakaram bhujaga-shayanam padma-nabham suresham
      Vishvadharam gagana-sadrisham megha-varnam shubhangam
      Lakshmi-kantam kamala-nayanam yogibhir dhyana-gamyam
      Vande Vishnum bhava-bhaya-haram sarva-lokaika-natham
    en: >-
      Serene in form, he rests upon the serpent, the Lord of the gods, from whose navel springs the
      lotus. He upholds the universe, vast as the sky, dark as a rain cloud and beautiful of limb.
      He is the lotus-eyed beloved of Lakshmi, whom yogis reach in meditation. I bow to Vishnu, who
      takes away the fear of worldly existence, the one Lord of all the worlds.
