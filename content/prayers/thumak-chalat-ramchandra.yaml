category: bhajan
deity: ram
language: awa
title:
  hi: ठुमक चलत रामचंद्र
  roman: Thumak Chalat Ramchandra
  en: Thumak Chalat Ramchandra
alternativeTitles:
  [Thumak Chalat Ram Chandra Bajat Painjaniya, Ram Lalla Bhajan, ठुमक चलत रामचन्द्र बाजत पैंजनिया, रामलला भजन]
author:
  hi: गोस्वामी तुलसीदास
  en: Goswami Tulsidas
occasion:
  hi: राम नवमी, बाल-उत्सवों और सत्संग में गाया जाता है।
  en: Sung on Ram Navami, at celebrations for a child and in satsang.
verses:
  - hi: |
      ठुमक चलत रामचंद्र,
      बाजत पैंजनियाँ॥
    roman: |
      Thumak chalat Ramchandra
      Baajat painjaniyan
    en: >-
      Little Ramchandra toddles along, and his anklets ring.
  - hi: |
      किलकि-किलकि उठत धाय,
      गिरत भूमि लटपटाय।
      धाय मात गोद लेत,
      दशरथ की रनियाँ ॥१॥
      ठुमक चलत रामचंद्र,
      बाजत पैंजनियाँ॥
    roman: |
      Kilaki-kilaki uthat dhaay
      Girat bhoomi latpataay
      Dhaay maat god let
      Dashrath ki raniyan
      Thumak chalat Ramchandra
      Baajat painjaniyan
    en: >-
      Squealing with joy, he gets up and runs, then stumbles and falls to the ground. His
      mothers, the queens of Dashrath, run and take him in their laps.
  - hi: |
      अंचल रज अंग झारि,
      विविध भाँति सो दुलारि।
      तन मन धन वारि-वारि,
      कहत मृदु बचनियाँ ॥२॥
      ठुमक चलत रामचंद्र,
      बाजत पैंजनियाँ॥
    roman: |
      Anchal raj ang jhaari
      Vividh bhaanti so dulari
      Tan man dhan vaari-vaari
      Kahat mridu bachaniyan
      Thumak chalat Ramchandra
      Baajat painjaniyan
    en: >-
      With the ends of their saris they brush the dust from his limbs, and caress him in many
      ways. Offering him body, mind and wealth again and again, they speak tender words.
  - hi: |
      विद्रुम से अरुण अधर,
      बोलत मुख मधुर-मधुर।
      सुभग नासिका में चारु,
      लटकत लटकनियाँ ॥३॥
      ठुमक चलत रामचंद्र,
      बाजत पैंजनियाँ॥
    roman: |
      Vidrum se arun adhar
      Bolat mukh madhur-madhur
      Subhag nasika mein charu
      Latkat latkaniyan
      Thumak chalat Ramchandra
      Baajat painjaniyan
    en: >-
      His lips are red as coral, and sweet, so sweet, is his speech. From his lovely nose a
      pretty pendant hangs.
  - hi: |
      तुलसीदास अति आनंद,
      देख के मुखारविंद।
      रघुवर छबि के समान,
      रघुवर छबि बनियाँ ॥४॥
      ठुमक चलत रामचंद्र,
      बाजत पैंजनियाँ॥
    roman: |
      Tulsidas ati anand
      Dekh ke mukharvind
      Raghuvar chhabi ke samaan
      Raghuvar chhabi baniyan
      Thumak chalat Ramchandra
      Baajat painjaniyan
    en: >-
      Tulsidas is overjoyed at the sight of his lotus face. The only likeness of Raghuvar's
      beauty is Raghuvar's beauty itself.
