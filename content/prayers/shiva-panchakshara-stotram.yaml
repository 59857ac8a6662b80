category: stotram
deity: shiv
language: sa
title:
  hi: शिव पञ्चाक्षर स्तोत्रम्
  roman: Shiva Panchakshara Stotram
  en: Shiva Panchakshara Stotram
alternativeTitles:
  [Om Namah Shivaya, ॐ नमः शिवाय, Nagendra Haraya, Shiv Panchakshar Stotra, नागेन्द्रहाराय, शिव पंचाक्षर स्तोत्र]
author:
  hi: आदि शंकराचार्य
  en: Adi Shankaracharya
occasion:
  hi: नित्य शिव पूजा में, विशेषकर सोमवार और प्रदोष के दिन, इसका पाठ किया जाता है।
  en: Recited in the daily worship of Shiva, especially on Mondays and on Pradosh.
verses:
  - hi: |
      नागेन्द्रहाराय त्रिलोचनाय
      भस्माङ्गरागाय महेश्वराय।
      नित्याय शुद्धाय दिगम्बराय
      तस्मै नकाराय नमः शिवाय ॥१॥
    roman: |
      Nagendra-haraya trilochanaya
      Bhasmanga-ragaya Maheshvaraya
      Nityaya shuddhaya digambaraya
      Tasmai Na-karaya namah Shivaya
    en: >-
      To the three-eyed one who wears the king of serpents as a garland, the great Lord whose body
      is smeared with ash, eternal, pure and clothed in the sky: to that Shiva, the syllable "na", I
      bow.
  - hi: |
      मन्दाकिनीसलिल चन्दनचर्चिताय
      नन्दीश्वर प्रमथनाथ महेश्वराय।
      मन्दारपुष्प बहुपुष्प सुपूजिताय
      तस्मै मकाराय नमः शिवाय ॥२॥
    roman: |
      Mandakini-salila chandana-charchitaya
      Nandishvara pramatha-natha Maheshvaraya
      Mandara-pushpa bahu-pushpa supujitaya
      Tasmai Ma-karaya namah Shivaya
    en: >-
      To him who is anointed with Ganga water and sandal, the great Lord, master of Nandi and of the
      Pramatha hosts, worshipped with mandara blossoms and many other flowers: to that Shiva, the
      syllable "ma", I bow.
  - hi: |
      शिवाय गौरीवदनाब्जवृन्द-
      सूर्याय दक्षाध्वरनाशकाय।
      श्रीनीलकण्ठाय वृषध्वजाय
      तस्मै शिकाराय नमः शिवाय ॥३॥
    roman: |
      Shivaya Gauri-vadanabja-vrinda
      Suryaya Dakshadhvara-nashakaya
      Shri-Nilakanthaya vrisha-dhvajaya
      Tasmai Shi-karaya namah Shivaya
    en: >-
      To the auspicious one, the sun that opens the lotus of Gauri's face, the destroyer of Daksha's
      sacrifice, the blue-throated Lord whose banner bears the bull: to that Shiva, the syllable
      "shi", I bow.
  - hi: |
      वसिष्ठकुम्भोद्भवगौतमार्य-
      मुनीन्द्रदेवार्चितशेखराय।
      चन्द्रार्कवैश्वानरलोचनाय
      तस्मै वकाराय नमः शिवाय ॥४॥
    roman: |
      Vasishtha-Kumbhodbhava-Gautamarya
      Munindra-devarchita-shekharaya
      Chandrarka-vaishvanara-lochanaya
      Tasmai Va-karaya namah Shivaya
    en: >-
      To him whose crown is worshipped by the gods and by Vasishtha, Agastya, Gautama and the other
      noble sages, whose eyes are the moon, the sun and fire: to that Shiva, the syllable "va", I
      bow.
  - hi: |
      यक्षस्वरूपाय जटाधराय
      पिनाकहस्ताय सनातनाय।
      दिव्याय देवाय दिगम्बराय
      तस्मै यकाराय नमः शिवाय ॥५॥
    roman: |
      Yaksha-svarupaya jata-dharaya
      Pinaka-hastaya sanatanaya
      Divyaya devaya digambaraya
      Tasmai Ya-karaya namah Shivaya
    en: >-
      To him who took the form of a yaksha, who wears matted hair and holds the bow Pinaka, the
      everlasting, radiant God, clothed in the sky: to that Shiva, the syllable "ya", I bow.
  - heading: { hi: फलश्रुतिः, roman: Phalashrutih, en: Fruits of recitation }
    hi: |
      पञ्चाक्षरमिदं पुण्यं यः पठेच्छिवसन्निधौ।
      शिवलोकमवाप्नोति शिवेन सह मोदते ॥६॥
    roman: |
      Panchaksharam-idam punyam yah pathech-chhiva-sannidhau
      Shiva-lokam-avapnoti Shivena saha modate
    en: >-
      Whoever recites this holy hymn of the five syllables in the presence of Shiva reaches Shiva's
      world and rejoices with him.
