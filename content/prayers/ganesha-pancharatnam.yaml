category: stotram
deity: ganesh
language: sa
title:
  hi: श्री गणेश पञ्चरत्नम्
  roman: Shri Ganesha Pancharatnam
  en: Ganesha Pancharatnam
alternativeTitles: [Mudakaratta Modakam, Ganesh Pancharatna Stotra, मुदाकरात्त मोदकं, गणेश पंचरत्न स्तोत्र]
author:
  hi: आदि शंकराचार्य
  en: Adi Shankaracharya
occasion:
  hi: प्रतिदिन प्रातःकाल और गणेश चतुर्थी पर इसका पाठ किया जाता है।
  en: Recited each day at dawn and on Ganesh Chaturthi.
verses:
  - hi: |
      मुदा करात्तमोदकं सदा विमुक्तिसाधकं
      कलाधरावतंसकं विलासिलोकरञ्जकम्।
      अनायकैकनायकं विनाशितेभदैत्यकं
      नताशुभाशुनाशकं नमामि तं विनायकम् ॥१॥
    roman: |
      Muda karatta-modakam sada vimukti-sadhakam
      Kaladharavatamsakam vilasi-loka-ranjakam
      Anayakaika-nayakam vinashitebha-daityakam
      Natashubhashu-nashakam namami tam Vinayakam
    en: >-
      He joyfully holds a modaka in his hand and ever grants liberation. He wears the moon as his
      crest and delights the world with his play. The one guide of those who have none, he destroyed
      the elephant demon and swiftly ends the ills of those who bow to him. I bow to that Vinayaka.
  - hi: |
      नतेतरातिभीकरं नवोदितार्कभास्वरं
      नमत्सुरारिनिर्जरं नताधिकापदुद्धरम्।
      सुरेश्वरं निधीश्वरं गजेश्वरं गणेश्वरं
      महेश्वरं तमाश्रये परात्परं निरन्तरम् ॥२॥
    roman: |
      Natetarati-bhikaram navoditarka-bhasvaram
      Namat-surari-nirjaram natadhikapad-uddharam
      Sureshvaram nidhishvaram gajeshvaram Ganeshvaram
      Maheshvaram tam-ashraye paratparam nirantaram
    en: >-
      Terrible to those who will not bow, he shines like the newly risen sun. Gods and demons honour
      him, and he lifts his devotees out of great misfortune. Lord of the gods, of treasures, of
      elephants and of the hosts, he is the great Lord, higher than the highest. In him I take
      refuge always.
  - hi: |
      समस्तलोकशङ्करं निरस्तदैत्यकुञ्जरं
      दरेतरोदरं वरं वरेभवक्त्रमक्षरम्।
      कृपाकरं क्षमाकरं मुदाकरं यशस्करं
      मनस्करं नमस्कृतां नमस्करोमि भास्वरम् ॥३॥
    roman: |
      Samasta-loka-shankaram nirasta-daitya-kunjaram
      Daretarodaram varam varebha-vaktram-aksharam
      Kripakaram kshamakaram mudakaram yashaskaram
      Manaskaram namaskritam namaskaromi bhasvaram
    en: >-
      He brings good to all the worlds and cast down the elephant demon. Great of belly, excellent
      and imperishable, he has the face of a noble elephant. He is the source of mercy, forgiveness
      and joy, and gives renown and understanding to those who bow. I bow to that shining one.
  - hi: |
      अकिञ्चनार्तिमार्जनं चिरन्तनोक्तिभाजनं
      पुरारिपूर्वनन्दनं सुरारिगर्वचर्वणम्।
      प्रपञ्चनाशभीषणं धनञ्जयादिभूषणं
      कपोलदानवारणं भजे पुराणवारणम् ॥४॥
    roman: |
      Akinchanarti-marjanam chirantanokti-bhajanam
      Purari-purva-nandanam surari-garva-charvanam
      Prapancha-nasha-bhishanam Dhananjayadi-bhushanam
      Kapola-dana-varanam bhaje purana-varanam
    en: >-
      He wipes away the suffering of the poor, and the ancient scriptures speak of him. The elder
      son of Shiva, he crushes the pride of the demons. He is terrible at the world's dissolution,
      wears Dhananjaya and other serpents as ornaments, and his temples stream with ichor. I worship
      the ancient elephant Lord.
  - hi: |
      नितान्तकान्तदन्त कान्तिमन्तकान्तकात्मजम्
      अचिन्त्यरूपमन्तहीनम् अन्तरायकृन्तनम्।
      हृदन्तरे निरन्तरं वसन्तमेव योगिनां
      तमेकदन्तमेव तं विचिन्तयामि सन्ततम् ॥५॥
    roman: |
      Nitanta-kanta-danta kantim-antakantakatmajam
      Achintya-rupam-anta-hinam antaraya-krintanam
      Hrid-antare nirantaram vasantam-eva yoginam
      Tam-Ekadantam-eva tam vichintayami santatam
    en: >-
      The lustre of his tusk is lovely beyond measure. He is the son of the conqueror of Death,
      inconceivable in form and without end, and he cuts through every obstacle. He dwells for ever
      in the hearts of yogis. On him alone, the one-tusked Lord, I meditate always.
  - heading: { hi: फलश्रुतिः, roman: Phalashrutih, en: Fruits of recitation }
    hi: |
      महागणेशपञ्चरत्नमादरेण योऽन्वहं
      प्रगायति प्रभातके हृदि स्मरन् गणेश्वरम्।
      अरोगतामदोषतां सुसाहितीं सुपुत्रतां
      समाहितायुरष्टभूतिम् अभ्युपैति सोऽचिरात् ॥६॥
    roman: |
      Maha-Ganesha-pancharatnam-adarena yonvaham
      Pragayati prabhatake hridi smaran Ganeshvaram
      Arogatam-adoshatam susahitim suputratam
      Samahitayur-ashta-bhutim abhyupaiti sochirat
    en: >-
      Whoever reverently sings these five jewels of great Ganesha each day at dawn, remembering him
      in the heart, soon gains health, freedom from faults, fine learning, good children, a full
      life and the eight kinds of prosperity.
