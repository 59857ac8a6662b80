category: mantra
deity: lakshmi
language: sa
title:
  hi: कराग्रे वसते लक्ष्मी
  roman: Karagre Vasate Lakshmi
  en: Karagre Vasate Lakshmi
alternativeTitles:
  - Kara Darshan Mantra
  - Morning Prayer
  - Karagre Vasate Laxmi
  - करदर्शन मंत्र
  - प्रातः स्मरण
occasion:
  hi: सुबह जागते ही अपनी हथेलियों को देखते हुए इसे पढ़ा जाता है।
  en: Recited on waking, while looking at one's open palms.
verses:
  - hi: |
      कराग्रे वसते लक्ष्मीः
      करमध्ये सरस्वती।
      करमूले तु गोविन्दः
      प्रभाते करदर्शनम्॥
    roman: |
      Karagre vasate Lakshmih
      Kara-madhye Sarasvati
      Kara-moole tu Govindah
      Prabhate kara-darshanam
    en: >-
      Lakshmi dwells at the fingertips, Saraswati in the middle of the hand and Govinda at its base.
      So, at daybreak, look upon your hands.
