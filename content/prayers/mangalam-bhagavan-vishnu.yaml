category: mantra
deity: vishnu
language: sa
title:
  hi: मङ्गलं भगवान् विष्णुः
  roman: Mangalam Bhagavan Vishnuh
  en: Mangalam Bhagavan Vishnu
alternativeTitles:
  - Mangalam Bhagwan Vishnu
  - Vishnu Mangal Mantra
  - मंगलम भगवान विष्णु
  - विष्णु मंगल मंत्र
occasion:
  hi: विवाह, पूजा और अन्य मांगलिक कार्यों के आरंभ में इसे पढ़ा जाता है।
  en: Recited at the start of weddings, worship and other auspicious occasions.
verses:
  - hi: |
      मङ्गलं भगवान् विष्णुः
      मङ्गलं गरुडध्वजः।
      मङ्गलं पुण्डरीकाक्षः
      मङ्गलायतनं हरिः॥
    roman: |
      Mangalam Bhagavan Vishnuh
      Mangalam Garuda-dhvajah
      Mangalam Pundarikakshah
      Mangalayatanam Harih
    en: >-
      Auspicious is Lord Vishnu. Auspicious is he whose banner bears Garuda. Auspicious is the
      lotus-eyed one. Hari is the abode of all that is auspicious.
