category: stotram
deity: shiv
language: sa
title:
  hi: लिङ्गाष्टकम्
  roman: Lingashtakam
  en: Lingashtakam
alternativeTitles: [Brahma Murari Surarchita Lingam, Lingashtak, लिंगाष्टकम्, ब्रह्ममुरारि सुरार्चित लिंगम्]
occasion:
  hi: शिवलिंग के अभिषेक के समय, सोमवार को और महाशिवरात्रि पर इसका पाठ किया जाता है।
  en: Recited while the Shiva Linga is bathed, on Mondays and on Maha Shivaratri.
verses:
  - hi: |
      ब्रह्ममुरारि सुरार्चितलिङ्गं
      निर्मलभासितशोभितलिङ्गम्।
      जन्मजदुःखविनाशकलिङ्गं
      तत्प्रणमामि सदाशिवलिङ्गम् ॥१॥
    roman: |
      Brahma-Murari surarchita-lingam
      Nirmala-bhasita-shobhita-lingam
      Janmaja-duhkha-vinashaka-lingam
      Tat pranamami Sadashiva-lingam
    en: >-
      The Linga worshipped by Brahma, Vishnu and the gods, the Linga pure, shining and beautiful,
      the Linga that destroys the sorrow born of birth: to that Linga of Sadashiva I bow.
  - hi: |
      देवमुनिप्रवरार्चितलिङ्गं
      कामदहं करुणाकरलिङ्गम्।
      रावणदर्पविनाशनलिङ्गं
      तत्प्रणमामि सदाशिवलिङ्गम् ॥२॥
    roman: |
      Deva-muni-pravararchita-lingam
      Kama-daham karunakara-lingam
      Ravana-darpa-vinashana-lingam
      Tat pranamami Sadashiva-lingam
    en: >-
      The Linga worshipped by the gods and the best of sages, the Linga that burnt Kama and is full
      of compassion, the Linga that destroyed Ravana's pride: to that Linga of Sadashiva I bow.
  - hi: |
      सर्वसुगन्धिसुलेपितलिङ्गं
      बुद्धिविवर्धनकारणलिङ्गम्।
      सिद्धसुरासुरवन्दितलिङ्गं
      तत्प्रणमामि सदाशिवलिङ्गम् ॥३॥
    roman: |
      Sarva-sugandhi-sulepita-lingam
      Buddhi-vivardhana-karana-lingam
      Siddha-surasura-vandita-lingam
      Tat pranamami Sadashiva-lingam
    en: >-
      The Linga anointed with every fragrance, the Linga that makes understanding grow, the Linga
      honoured by perfected ones, gods and demons: to that Linga of Sadashiva I bow.
  - hi: |
      कनकमहामणिभूषितलिङ्गं
      फणिपतिवेष्टितशोभितलिङ्गम्।
      दक्षसुयज्ञविनाशनलिङ्गं
      तत्प्रणमामि सदाशिवलिङ्गम् ॥४॥
    roman: |
      Kanaka-maha-mani-bhushita-lingam
      Phani-pati-veshtita-shobhita-lingam
      Daksha-suyagya-vinashana-lingam
      Tat pranamami Sadashiva-lingam
    en: >-
      The Linga adorned with gold and great jewels, the Linga splendid with the lord of serpents
      coiled about it, the Linga that destroyed Daksha's great sacrifice: to that Linga of Sadashiva
      I bow.
  - hi: |
      कुङ्कुमचन्दनलेपितलिङ्गं
      पङ्कजहारसुशोभितलिङ्गम्।
      सञ्चितपापविनाशनलिङ्गं
      तत्प्रणमामि सदाशिवलिङ्गम् ॥५॥
    roman: |
      Kunkuma-chandana-lepita-lingam
      Pankaja-hara-sushobhita-lingam
      Sanchita-papa-vinashana-lingam
      Tat pranamami Sadashiva-lingam
    en: >-
      The Linga anointed with saffron and sandal, the Linga lovely with garlands of lotuses, the
      Linga that destroys the store of past sins: to that Linga of Sadashiva I bow.
  - hi: |
      देवगणार्चितसेवितलिङ्गं
      भावैर्भक्तिभिरेव च लिङ्गम्।
      दिनकरकोटिप्रभाकरलिङ्गं
      तत्प्रणमामि सदाशिवलिङ्गम् ॥६॥
    roman: |
      Deva-ganarchita-sevita-lingam
      Bhavair-bhaktibhir-eva cha lingam
      Dinakara-koti-prabhakara-lingam
      Tat pranamami Sadashiva-lingam
    en: >-
      The Linga that the hosts of gods worship and serve with love and devotion, the Linga as
      radiant as ten million suns: to that Linga of Sadashiva I bow.
  - hi: |
      अष्टदलोपरिवेष्टितलिङ्गं
      सर्वसमुद्भवकारणलिङ्गम्।
      अष्टदरिद्रविनाशितलिङ्गं
      तत्प्रणमामि सदाशिवलिङ्गम् ॥७॥
    roman: |
      Ashta-dalopari-veshtita-lingam
      Sarva-samudbhava-karana-lingam
      Ashta-daridra-vinashita-lingam
      Tat pranamami Sadashiva-lingam
    en: >-
      The Linga encircled by the eight petals on which it rests, the Linga from which all things
      arise, the Linga that destroys the eight kinds of poverty: to that Linga of Sadashiva I bow.
  - hi: |
      सुरगुरुसुरवरपूजितलिङ्गं
      सुरवनपुष्पसदार्चितलिङ्गम्।
      परात्परं परमात्मकलिङ्गं
      तत्प्रणमामि सदाशिवलिङ्गम् ॥८॥
    roman: |
      Sura-guru-sura-vara-pujita-lingam
      Sura-vana-pushpa-sadarchita-lingam
      Paratparam paramatmaka-lingam
      Tat pranamami Sadashiva-lingam
    en: >-
      The Linga worshipped by the teacher of the gods and the best among them, the Linga ever
      honoured with flowers from the groves of heaven, the Linga higher than the highest, the
      supreme Self: to that Linga of Sadashiva I bow.
  - heading: { hi: फलश्रुतिः, roman: Phalashrutih, en: Fruits of recitation }
    hi: |
      लिङ्गाष्टकमिदं पुण्यं यः पठेच्छिवसन्निधौ।
      शिवलोकमवाप्नोति शिवेन सह मोदते ॥९॥
    roman: |
      Lingashtakam-idam punyam yah pathech-chhiva-sannidhau
      Shiva-lokam-avapnoti Shivena saha modate
    en: >-
      Whoever recites these eight holy verses on the Linga in the presence of Shiva reaches Shiva's
      world and rejoices with him.
