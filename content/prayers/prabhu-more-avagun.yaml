category: bhajan
deity: krishna
language: bra
title:
  hi: प्रभु मेरे अवगुन चित न धरो
  roman: Prabhu Mere Avagun Chit Na Dharo
  en: Prabhu More Avagun
alternativeTitles:
  [Prabhu More Avgun Chit Na Dharo, Prabhuji More Avagun, Surdas Bhajan, प्रभु मोरे अवगुण चित न धरो, सूरदास भजन]
author:
  hi: सूरदास
  en: Surdas
occasion:
  hi: क्षमा-प्रार्थना के रूप में, सत्संग और संध्या की प्रार्थना में गाया जाता है।
  en: Sung as a plea for forgiveness, in satsang and at evening prayers.
verses:
  - hi: |
      प्रभु मेरे अवगुन चित न धरो।
      समदरसी प्रभु नाम तिहारो,
      अपने पनहि करो॥
    roman: |
      Prabhu mere avagun chit na dharo
      Samdarsi Prabhu naam tiharo
      Apne panahi karo
    en: >-
      Lord, do not take my faults to heart. You are called the one who looks on all alike, Lord;
      be true to your own vow.
  - hi: |
      इक लोहा पूजा में राखत,
      इक घर बधिक परो।
      यह दुबिधा पारस नहिं जानत,
      कंचन करत खरो ॥१॥
      प्रभु मेरे अवगुन चित न धरो॥
    roman: |
      Ik loha pooja mein raakhat
      Ik ghar badhik paro
      Yah dubidha paaras nahin jaanat
      Kanchan karat kharo
      Prabhu mere avagun chit na dharo
    en: >-
      One piece of iron is kept for worship, and another lies in the butcher's house. The
      philosopher's stone knows no such difference, and turns both to pure gold.
  - hi: |
      एक नदिया एक नार कहावत,
      मैलो नीर भरो।
      जब मिलिकै दोउ एक बरन भए,
      सुरसरि नाम परो ॥२॥
      प्रभु मेरे अवगुन चित न धरो॥
    roman: |
      Ek nadiya ek naar kahavat
      Mailo neer bharo
      Jab milikai dou ek baran bhaye
      Sursari naam paro
      Prabhu mere avagun chit na dharo
    en: >-
      One is called a river, and another a ditch, full of dirty water. When the two meet and
      become one colour, they take the name of Ganga, the river of the gods.
  - hi: |
      एक जीव इक ब्रह्म कहावत,
      सूर स्याम झगरो।
      अबकी बेर मोहि पार उतारो,
      नहिं पन जात टरो ॥३॥
      प्रभु मेरे अवगुन चित न धरो॥
    roman: |
      Ek jeev ik Brahm kahavat
      Soor Syam jhagro
      Abki ber mohi paar utaro
      Nahin pan jaat taro
      Prabhu mere avagun chit na dharo
    en: >-
      One is called the soul, and the other Brahman: this is the quarrel between Sur and Shyam.
      This time carry me across, or else your vow will be broken.
