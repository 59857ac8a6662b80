category: mantra
deity: krishna
language: sa
title:
  hi: वसुदेवसुतं देवम्
  roman: Vasudeva Sutam Devam
  en: Vasudeva Sutam Devam
alternativeTitles:
  - Krishnam Vande Jagadgurum
  - Krishna Mantra
  - कृष्णं वन्दे जगद्गुरुम्
  - कृष्ण मंत्र
author:
  hi: गीता ध्यान
  en: Gita Dhyanam
occasion:
  hi: गीता-पाठ से पहले और जन्माष्टमी पर इसे पढ़ा जाता है।
  en: Recited before reading the Gita, and on Janmashtami.
verses:
  - hi: |
      वसुदेवसुतं देवं
      कंसचाणूरमर्दनम्।
      देवकीपरमानन्दं
      कृष्णं वन्दे जगद्गुरुम्॥
    roman: |
      Vasudeva-sutam devam
      Kamsa-Chanura-mardanam
      Devaki-paramanandam
      Krishnam vande jagad-gurum
    en: >-
      I bow to Krishna, the teacher of the world: the divine son of Vasudeva, the vanquisher of
      Kamsa and Chanura, and the supreme joy of Devaki.
