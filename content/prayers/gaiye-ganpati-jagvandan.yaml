category: bhajan
deity: ganesh
language: awa
title:
  hi: गाइये गनपति जगबंदन
  roman: Gaiye Ganpati Jagbandan
  en: Gaiye Ganpati Jagvandan
alternativeTitles: [Ganesh Vandana, Ganesh Stuti, Gaaiye Ganapati Jag Vandan, गणेश वंदना, गणेश स्तुति, गाइये गणपति जगवंदन]
author:
  hi: गोस्वामी तुलसीदास
  en: Goswami Tulsidas
occasion:
  hi: विनय पत्रिका का यह पहला पद भजन-संध्या, कथा और शुभ कार्यों के आरंभ में गाया जाता है।
  en: The opening song of the Vinay Patrika, sung at the start of an evening of bhajans, a katha or any new undertaking.
verses:
  - hi: |
      गाइये गनपति जगबंदन।
      संकर-सुवन भवानी-नंदन॥
    roman: |
      Gaiye Ganpati jagbandan
      Sankar-suvan Bhavani-nandan
    en: >-
      Sing of Ganpati, whom all the world reveres, the son of Shankar and the delight of
      Bhavani.
  - hi: |
      सिद्धि-सदन गज-बदन बिनायक।
      कृपा-सिंधु सुंदर सब लायक ॥१॥
      गाइये गनपति जगबंदन॥
    roman: |
      Siddhi-sadan gaj-badan Binayak
      Kripa-sindhu sundar sab laayak
      Gaiye Ganpati jagbandan
    en: >-
      He is the home of all attainment, the elephant-faced Vinayak, an ocean of grace, beautiful
      and able in all things.
  - hi: |
      मोदक-प्रिय मुद-मंगल-दाता।
      बिद्या-बारिधि बुद्धि-बिधाता ॥२॥
      गाइये गनपति जगबंदन॥
    roman: |
      Modak-priya mud-mangal-data
      Bidya-baaridhi buddhi-bidhata
      Gaiye Ganpati jagbandan
    en: >-
      He loves the modak and gives joy and blessing. He is an ocean of learning and the bestower
      of wisdom.
  - hi: |
      माँगत तुलसिदास कर जोरे।
      बसहिं रामसिय मानस मोरे ॥३॥
      गाइये गनपति जगबंदन॥
    roman: |
      Maangat Tulsidas kar jore
      Basahin Ram-Siya manas more
      Gaiye Ganpati jagbandan
    en: >-
      With folded hands Tulsidas asks this: may Ram and Sita dwell in my heart.
