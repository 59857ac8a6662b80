category: bhajan
deity: ram
language: awa
title:
  hi: भए प्रगट कृपाला
  roman: Bhaye Pragat Kripala
  en: Bhaye Pragat Kripala
alternativeTitles:
  [
    Ram Janma Stuti,
    Ramavatar Stuti,
    Bhaye Prakat Kripala Deen Dayala,
    राम जन्म स्तुति,
    रामावतार स्तुति,
    भये प्रगट कृपाला दीनदयाला,
  ]
author:
  hi: गोस्वामी तुलसीदास
  en: Goswami Tulsidas
occasion:
  hi: राम नवमी को दोपहर में जन्म के समय और प्रातःकाल की पूजा में गाया जाता है।
  en: Sung at noon on Ram Navami, the hour of Ram's birth, and in morning worship.
verses:
  - hi: |
      भए प्रगट कृपाला दीनदयाला
      कौसल्या हितकारी।
      हरषित महतारी मुनि मन हारी
      अद्भुत रूप बिचारी ॥१॥
    roman: |
      Bhaye pragat kripala deendayala
      Kausalya hitkari
      Harashit mahtari muni man haari
      Adbhut roop bichari
    en: >-
      The gracious Lord appeared, merciful to the lowly, the benefactor of Kausalya. His mother
      was filled with joy as she pondered the wondrous form that steals the hearts of sages.
  - hi: |
      लोचन अभिरामा तनु घनस्यामा
      निज आयुध भुज चारी।
      भूषन बनमाला नयन बिसाला
      सोभासिंधु खरारी ॥२॥
    roman: |
      Lochan abhirama tanu ghansyama
      Nij aayudh bhuj chaari
      Bhushan banmala nayan bisala
      Sobhasindhu Kharari
    en: >-
      He was a delight to the eyes, his body dark as a cloud, his own weapons in his four hands.
      With his ornaments, his forest garland and his wide eyes, the foe of Khar was an ocean of
      beauty.
  - hi: |
      कह दुइ कर जोरी अस्तुति तोरी
      केहि बिधि करौं अनंता।
      माया गुन ग्यानातीत अमाना
      बेद पुरान भनंता ॥३॥
    roman: |
      Kah dui kar jori astuti tori
      Kehi bidhi karaun Ananta
      Maya gun gyanateet amaana
      Bed Puran bhananta
    en: >-
      Joining her hands, she said, “Infinite one, how can I praise you? The Vedas and Puranas
      declare you to be beyond illusion, qualities and knowledge, and beyond all measure.”
  - hi: |
      करुना सुख सागर सब गुन आगर
      जेहि गावहिं श्रुति संता।
      सो मम हित लागी जन अनुरागी
      भयउ प्रगट श्रीकंता ॥४॥
    roman: |
      Karuna sukh sagar sab gun aagar
      Jehi gaavahin shruti santa
      So mam hit laagi jan anuragi
      Bhayau pragat Shrikanta
    en: >-
      “He of whom scripture and the saints sing as the ocean of compassion and joy, the home of
      every virtue: that Lord of Lakshmi, who loves his devotees, has appeared for my good.”
  - hi: |
      ब्रह्मांड निकाया निर्मित माया
      रोम रोम प्रति बेद कहै।
      मम उर सो बासी यह उपहासी
      सुनत धीर मति थिर न रहै ॥५॥
    roman: |
      Brahmand nikaya nirmit maya
      Rom rom prati Bed kahai
      Mam ur so baasi yah uphaasi
      Sunat dheer mati thir na rahai
    en: >-
      “The Vedas say that in your every pore are multitudes of universes fashioned by your Maya.
      That you dwelt in my womb is such a jest that, hearing it, even the minds of the wise
      cannot stay steady.”
  - hi: |
      उपजा जब ग्याना प्रभु मुसुकाना
      चरित बहुत बिधि कीन्ह चहै।
      कहि कथा सुहाई मातु बुझाई
      जेहि प्रकार सुत प्रेम लहै ॥६॥
    roman: |
      Upja jab gyana Prabhu musukana
      Charit bahut bidhi kinh chahai
      Kahi katha suhai matu bujhaai
      Jehi prakar sut prem lahai
    en: >-
      When this knowledge dawned in her, the Lord smiled, for he wished to perform deeds of many
      kinds. He told his mother a lovely story and reassured her, so that she might love him as
      her son.
  - hi: |
      माता पुनि बोली सो मति डोली
      तजहु तात यह रूपा।
      कीजै सिसुलीला अति प्रियसीला
      यह सुख परम अनूपा ॥७॥
    roman: |
      Mata puni boli so mati doli
      Tajahu taat yah roopa
      Kijai sisuleela ati priyaseela
      Yah sukh param anoopa
    en: >-
      Her thoughts changed, and his mother spoke again: “Dear child, give up this form. Play as
      an infant plays, which is so very dear; that joy is beyond all compare.”
  - hi: |
      सुनि बचन सुजाना रोदन ठाना
      होइ बालक सुरभूपा।
      यह चरित जे गावहिं हरिपद पावहिं
      ते न परहिं भवकूपा ॥८॥
    roman: |
      Suni bachan sujana rodan thaana
      Hoi balak surbhoopa
      Yah charit je gaavahin Haripad paavahin
      Te na parahin bhavkoopa
    en: >-
      Hearing her words, the all-knowing king of the gods became a baby and began to cry. Those
      who sing this story reach the abode of Hari, and do not fall into the well of worldly
      life.
